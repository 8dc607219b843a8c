import type { Axis } from './annotations';
import type { Point, Rectangle } from './Viewport';

/** All lengths are millimetres, from the centre of the north-west corner. */
export const HOUSE_WIDTH = 13000;
export const HOUSE_DEPTH = 9600;
export const GRID_X = [0, 4500, 8500, HOUSE_WIDTH];
export const GRID_Y = [0, 4800, HOUSE_DEPTH];

export interface Wall {
  axis: Axis;
  offset: number;
  span: [start: number, end: number];
  /** Where each opening starts. */
  windows?: number[];
  doors?: number[];
}

export interface Fixture {
  kind:
    | 'bed'
    | 'bath'
    | 'shower'
    | 'toilet'
    | 'bench'
    | 'cooktop'
    | 'table'
    | 'sofa'
    | 'stair';
  bounds: Rectangle;
}

export interface Floor {
  walls: Wall[];
  rooms: { name: string; finish: string; center: Point }[];
  fixtures: Fixture[];
  windowWidth: number;
}

/** Revision B widened the windows, and revision C moved the bathroom wall. */
export function buildGroundFloor(revisionLabel: string): Floor {
  return {
    windowWidth: revisionLabel === 'A' ? 1500 : 1800,
    walls: [
      { axis: 'x', offset: 0, span: [0, 13000], windows: [1300, 5700, 9800] },
      {
        axis: 'x',
        offset: 9600,
        span: [0, 13000],
        windows: [1300, 9800],
        doors: [5500],
      },
      { axis: 'y', offset: 0, span: [0, 9600] },
      { axis: 'y', offset: 13000, span: [0, 9600], windows: [3700, 6900] },
      { axis: 'y', offset: 4500, span: [0, 9600], doors: [3700, 5100] },
      { axis: 'x', offset: 4800, span: [0, 4500] },
      {
        axis: 'x',
        offset: getBathroomDepth(revisionLabel),
        span: [4500, 8500],
        doors: [5900],
      },
      { axis: 'y', offset: 8500, span: [0, getBathroomDepth(revisionLabel)] },
      { axis: 'y', offset: 8500, span: [5600, 9600] },
    ],
    rooms: [
      { name: 'BED 1', finish: 'Carpet', center: [3200, 2000] },
      { name: 'BED 2', finish: 'Carpet', center: [3200, 7500] },
      { name: 'BATH', finish: 'Tiles', center: [6500, 1300] },
      { name: 'ENTRY', finish: 'Oak boards', center: [6000, 6200] },
      { name: 'KITCHEN', finish: 'Oak boards', center: [10600, 1200] },
      { name: 'LIVING', finish: 'Oak boards', center: [10800, 7100] },
    ],
    fixtures: [
      { kind: 'bed', bounds: [160, 1300, 2050, 1550] },
      { kind: 'bed', bounds: [160, 6800, 2050, 1550] },
      { kind: 'bench', bounds: [120, 4150, 2800, 600] },
      { kind: 'bench', bounds: [120, 4850, 2800, 600] },
      { kind: 'shower', bounds: [4560, 120, 1000, 1000] },
      { kind: 'toilet', bounds: [4560, 1750, 700, 420] },
      { kind: 'bath', bounds: [7640, 120, 800, 1750] },
      { kind: 'bench', bounds: [8560, 120, 4320, 600] },
      { kind: 'bench', bounds: [12280, 720, 600, 2400] },
      { kind: 'cooktop', bounds: [12330, 1400, 500, 750] },
      { kind: 'bench', bounds: [9400, 1950, 2000, 900] },
      { kind: 'bath', bounds: [10300, 200, 800, 440] },
      { kind: 'table', bounds: [9800, 4200, 2100, 1000] },
      { kind: 'sofa', bounds: [9500, 8400, 2700, 900] },
      { kind: 'stair', bounds: [7440, 5600, 1000, 3750] },
    ],
  };
}

export function getBathroomDepth(revisionLabel: string): number {
  return revisionLabel === 'C' ? 3100 : 2800;
}

export const firstFloor: Floor = {
  windowWidth: 1800,
  walls: [
    { axis: 'x', offset: 0, span: [0, 13000], windows: [1300, 6400, 9800] },
    { axis: 'x', offset: 9600, span: [0, 13000], windows: [1300, 5200, 9800] },
    { axis: 'y', offset: 0, span: [0, 9600] },
    { axis: 'y', offset: 13000, span: [0, 9600], windows: [1200, 6900] },
    { axis: 'x', offset: 4000, span: [0, 13000], doors: [4700, 8800] },
    { axis: 'y', offset: 5900, span: [0, 4000], doors: [2000] },
    { axis: 'y', offset: 8500, span: [0, 4000] },
    { axis: 'x', offset: 5600, span: [0, 4500], doors: [3300] },
    { axis: 'y', offset: 4500, span: [5600, 9600] },
    { axis: 'y', offset: 8500, span: [5600, 9600] },
  ],
  rooms: [
    { name: 'MAIN BED', finish: 'Carpet', center: [3700, 1500] },
    { name: 'ENSUITE', finish: 'Tiles', center: [7200, 2500] },
    { name: 'BED 3', finish: 'Carpet', center: [11700, 2700] },
    { name: 'BED 4', finish: 'Carpet', center: [3300, 7500] },
    { name: 'RUMPUS', finish: 'Carpet', center: [10800, 6300] },
  ],
  fixtures: [
    { kind: 'bed', bounds: [160, 900, 2050, 1850] },
    { kind: 'bed', bounds: [8600, 700, 2050, 1400] },
    { kind: 'bed', bounds: [160, 7000, 2050, 1400] },
    { kind: 'bench', bounds: [120, 4060, 600, 1480] },
    { kind: 'shower', bounds: [5960, 120, 1100, 1100] },
    { kind: 'bath', bounds: [7640, 120, 800, 1750] },
    { kind: 'toilet', bounds: [5960, 3300, 700, 420] },
    { kind: 'sofa', bounds: [9500, 8400, 2700, 900] },
    { kind: 'stair', bounds: [7440, 5600, 1000, 3750] },
  ],
};
