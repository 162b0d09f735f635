import { jest } from '@jest/globals';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
