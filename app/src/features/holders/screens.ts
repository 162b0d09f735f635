import type { ScreenDefinition } from '../../navigation/screen';

export const holderScreens: ScreenDefinition[] = [];
