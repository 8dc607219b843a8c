import type { ComponentType, Ref } from 'react';

export interface ViewerWebViewHandle {
  /** Delivers `message` to the viewer page as a `message` event. */
  postMessage(message: string): void;
}

/** Hosts the viewer page, which can read any URI from `FileSystem.getUri`. Fills its parent. */
export interface ViewerWebViewProps {
  ref: Ref<ViewerWebViewHandle>;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  /** When set, the WebView shows this file itself instead of the viewer page. */
  directFileUri?: string;
}

export interface SignaturePoint {
  x: number;
  y: number;
}

export interface Signature {
  strokes: SignaturePoint[][];
  pngBase64: string;
}

export interface SignaturePadHandle {
  clear(): void;
  /** Resolves to null when nothing has been drawn. */
  readSignature(): Promise<Signature | null>;
}

/** Draws dark ink on white in both themes, as the report prints it. Fills its parent. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  onStrokeEnd(): void;
}

/**
 * A picker that is open for as long as it is mounted. Values are wall-clock text, so that no time
 * zone is involved: `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  onChange(value: string): void;
  /** Called when a dialog picker closes. An inline picker stays until it is unmounted. */
  onClose(): void;
}

export interface DeviceComponents {
  ViewerWebView: ComponentType<ViewerWebViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
