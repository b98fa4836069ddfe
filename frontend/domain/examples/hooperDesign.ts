import type { ExampleDesign } from './types';

export const HOOPER_DESIGN: ExampleDesign = {
  width: 30,
  length: 25,
  grade: 'H1',
  height: null,
  ruleSet: 'fciHoopersH1',
  speed: null,
  obstacles: [
    { kind: 'handlerArea', x: 15, y: 10, rotation: 0 },
    { kind: 'start', x: 16.5, y: 3, rotation: 0 },
    { kind: 'hoop', x: 19, y: 3, rotation: 10, numbers: { 1: 'entry' } },
    { kind: 'gate', x: 24.5, y: 6, rotation: 55, numbers: { 2: 'center' } },
    { kind: 'hoop', x: 26, y: 12, rotation: 85, numbers: { 3: 'entry' } },
    { kind: 'barrel', x: 25.5, y: 18.5, rotation: 0, numbers: { 4: 'center' } },
    { kind: 'hoop', x: 20, y: 21, rotation: 185, numbers: { 5: 'entry' } },
    { kind: 'hoop', x: 14.5, y: 17.5, rotation: 180, numbers: { 6: 'entry', 10: 'exit' } },
    { kind: 'hoop', x: 9, y: 14.5, rotation: 185, numbers: { 7: 'entry' } },
    { kind: 'barrel', x: 4, y: 18, rotation: 0, numbers: { 8: 'center' } },
    { kind: 'hoop', x: 9, y: 21, rotation: 355, numbers: { 9: 'entry' } },
    { kind: 'hoop', x: 20, y: 14, rotation: 300, numbers: { 11: 'entry' } },
    { kind: 'barrel', x: 19.5, y: 8, rotation: 0, numbers: { 12: 'center' } },
    { kind: 'hooperTunnel', x: 12.5, y: 6.5, rotation: 180, numbers: { 13: 'entry' } },
    { kind: 'hoop', x: 5.5, y: 7, rotation: 175, numbers: { 14: 'entry' } },
    { kind: 'finish', x: 3, y: 7.2, rotation: 175 },
  ],
};
