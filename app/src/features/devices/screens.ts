import type { ScreenDefinition } from '../../navigation/screen';

export const deviceScreens: ScreenDefinition[] = [];
