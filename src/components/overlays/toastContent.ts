export interface ToastContent {
  tone: 'success' | 'info' | 'warning';
  message: string;
  /** A second line with the cause or the next step. */
  detail?: string;
}
