import type { deviceRoutes } from '@telecom/contract/features/devices/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { listDevices, listLineDevices } from './list-devices.ts';

export const deviceHandlers: HandlersFor<typeof deviceRoutes> = { listDevices, listLineDevices };
