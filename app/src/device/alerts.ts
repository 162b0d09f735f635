export interface Alert {
  title: string;
  body: string;
  /** Comes back when the alert is tapped. */
  data: { path: string; id?: string; lineId?: string | null };
}

export type AlertPermission = 'granted' | 'unasked' | 'denied';

/** The alerts that the system itself shows. */
export interface SystemAlerts {
  permission: () => Promise<AlertPermission>;
  askPermission: () => Promise<unknown>;
  /** Tells whether it was shown. */
  show: (alert: Alert) => Promise<boolean>;
  /** Gives a way to stop, which also takes the alerts shown so far off the screen. */
  onTap: (listener: (data: Alert['data']) => void) => () => void;
}
