import type { activityRoutes } from '@telecom/contract/features/activity/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { listActivity } from './list-activity.ts';

export const activityHandlers: HandlersFor<typeof activityRoutes> = { listActivity };
