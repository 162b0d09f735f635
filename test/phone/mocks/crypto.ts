import { jest } from '@jest/globals';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
