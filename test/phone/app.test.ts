// Jest loads the whole app afresh for each test file, so this one file runs every journey.
import { readdirSync } from 'node:fs';

import { describe } from '@jest/globals';

import './phone';

describe.each(readdirSync(`${__dirname}/journeys`))('%s', (file) => {
  require(`./journeys/${file}`);
});
