/** The protocol between the app and the page in `viewer/`. Each message travels as JSON. */

import type { UnitSystem } from './lengths';

export interface ViewerFile {
  uri: string;
  mimeType: string;
}

/** What is in view, in terms that do not depend on the size of the screen. */
export interface ViewPosition {
  pageIndex: number;
  /** The point at the centre of the view, as fractions of the unrotated page's size. */
  center: { x: number; y: number };
  /** 1 fits the page to the screen. */
  zoom: number;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
}

export interface Bookmark {
  title: string;
  pageIndex: number;
  depth: number;
}

export interface MeasureSettings {
  /** Real millimetres per page unit, for each calibrated page. */
  scalesByPageIndex: Record<number, number>;
  unitSystem: UnitSystem;
}

export interface Measurement {
  pageIndex: number;
  /** In page units: points in a PDF, and pixels in an image. */
  distance: number;
}

export interface SearchResult {
  query: string;
  matchCount: number;
  /** -1 while there is no match. */
  activeMatchIndex: number;
  isComplete: boolean;
  /** False while every page searched has been a scan or a drawing with no text. */
  hasText: boolean;
}

/** The page opens one document per load, in answer to its `ready` event. */
export interface OpenCommand {
  type: 'open';
  file: ViewerFile;
  /** When set, the page shows how `file` differs from this one. */
  olderFile: ViewerFile | null;
  position: ViewPosition | null;
}

export type ToolCommand =
  | { type: 'goToPage'; pageIndex: number }
  | { type: 'rotate' }
  | { type: 'search'; query: string }
  | { type: 'stepMatch'; step: 1 | -1 }
  | { type: 'measure'; settings: MeasureSettings | null }
  | { type: 'renderThumbnails'; pageIndexes: number[] };

export type ViewerCommand = OpenCommand | ToolCommand;

export type ViewerEvent =
  | { type: 'ready'; hasWebAssembly: boolean }
  | { type: 'opened'; pageCount: number; bookmarks: Bookmark[] }
  | { type: 'openFailed' }
  | { type: 'firstPageRendered' }
  | { type: 'pageFailed'; pageIndex: number }
  | { type: 'positionChanged'; position: ViewPosition }
  | { type: 'searchChanged'; result: SearchResult }
  | { type: 'measured'; measurement: Measurement }
  | { type: 'thumbnailRendered'; pageIndex: number; uri: string };
