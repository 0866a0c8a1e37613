import type { ComponentType, ReactNode } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialValue: string;
  /** `value` as the user reads it. */
  valueText: string;
  onChange: (value: string) => void;
  /** The visible field; pressing it opens the picker. */
  children: ReactNode;
}

export interface QrScannerProps {
  onScan: (payload: string) => void;
  /** Called when permission is denied or there is no camera. */
  onUnavailable: () => void;
}

export interface HtmlPreviewProps {
  html: string;
  title: string;
}

export interface PlatformViews {
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
