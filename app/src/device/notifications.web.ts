import type { SystemAlerts } from './alerts';

/** A page hears of alerts only while it is in sight, so it shows them itself. */
export const systemAlerts: SystemAlerts = {
  permission: async () => 'granted',
  askPermission: async () => {},
  show: async () => false,
  onTap: () => () => {},
};
