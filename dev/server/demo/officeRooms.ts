import {
  ACOUSTIC_CEILING,
  BEAM_CLADDING,
  BOARD_WALL,
  COATED_WALL,
  type DemoRoom,
  FLOOR_TILE,
  markAbsent,
  markDeemed,
  markPending,
  markPresent,
  markSampled,
  PIPE_INSULATION,
  SILICATE_CEILING,
  SPRAYED_CEILING,
} from './parts';

/** The inside of a room on floor-plans.pdf, as fractions of the page. */
export interface RoomBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function getNorthBounds(left: number, right: number): RoomBounds {
  return { left, right, top: 0.185, bottom: 0.435 };
}

function getSouthBounds(left: number, right: number): RoomBounds {
  return { left, right, top: 0.527, bottom: 0.777 };
}

const SURVEYED_OFFICE = [
  markPresent(ACOUSTIC_CEILING, 'S-001'),
  markAbsent(BOARD_WALL),
  markAbsent(FLOOR_TILE),
];
const SURVEYED_WET_ROOM = [
  markDeemed(SILICATE_CEILING),
  markAbsent(BOARD_WALL),
  markPending(FLOOR_TILE, 'S-004'),
];
const PLANNED_OFFICE = [markSampled(ACOUSTIC_CEILING), BOARD_WALL, FLOOR_TILE];

/** 48 parts, of which 30 are surveyed. */
export const OFFICE_ROOMS: (DemoRoom & { bounds: RoomBounds })[] = [
  {
    floor: '1F',
    room: 'Boiler room',
    bounds: getNorthBounds(0.692, 0.86),
    parts: [
      {
        ...markPresent(SPRAYED_CEILING, 'S-002'),
        materialName: 'Sprayed rock wool',
        notes: 'Flaking near the flue. Do not disturb.',
        quantity: 34.4,
        quantityUnit: 'm2',
      },
      {
        ...markDeemed(PIPE_INSULATION),
        materialName: 'Elbow lagging',
        quantity: 6,
        quantityUnit: 'piece',
      },
      markPending(COATED_WALL, 'S-003'),
      FLOOR_TILE,
    ],
  },
  { floor: '1F', room: 'Office', bounds: getNorthBounds(0.131, 0.401), parts: SURVEYED_OFFICE },
  {
    floor: '1F',
    room: 'Meeting room',
    bounds: getNorthBounds(0.406, 0.577),
    parts: SURVEYED_OFFICE,
  },
  {
    floor: '1F',
    room: 'Entrance hall',
    bounds: getSouthBounds(0.131, 0.342),
    parts: [
      markAbsent(SILICATE_CEILING),
      markPending(COATED_WALL, 'S-003'),
      markAbsent(FLOOR_TILE),
    ],
  },
  { floor: '1F', room: 'Kitchen', bounds: getSouthBounds(0.49, 0.611), parts: SURVEYED_WET_ROOM },
  { floor: '1F', room: 'WC', bounds: getSouthBounds(0.615, 0.72), parts: SURVEYED_WET_ROOM },
  {
    floor: '2F',
    room: 'Open office',
    bounds: getNorthBounds(0.131, 0.493),
    parts: SURVEYED_OFFICE,
  },
  {
    floor: '2F',
    room: 'Server room',
    bounds: getNorthBounds(0.498, 0.651),
    parts: [markDeemed(BEAM_CLADDING), markAbsent(BOARD_WALL), markAbsent(FLOOR_TILE)],
  },
  { floor: '2F', room: 'Lounge', bounds: getSouthBounds(0.131, 0.342), parts: SURVEYED_OFFICE },
  { floor: '2F', room: 'Kitchen', bounds: getSouthBounds(0.49, 0.611), parts: SURVEYED_WET_ROOM },
  { floor: '2F', room: 'Archive', bounds: getNorthBounds(0.656, 0.86), parts: PLANNED_OFFICE },
  {
    floor: '3F',
    room: 'Training room',
    bounds: getNorthBounds(0.131, 0.401),
    parts: PLANNED_OFFICE,
  },
  { floor: '3F', room: 'Office 301', bounds: getNorthBounds(0.406, 0.577), parts: PLANNED_OFFICE },
  {
    floor: '3F',
    room: 'Machine room',
    bounds: getNorthBounds(0.582, 0.86),
    parts: [
      markSampled(SPRAYED_CEILING),
      markSampled(PIPE_INSULATION),
      BEAM_CLADDING,
      COATED_WALL,
      FLOOR_TILE,
    ],
  },
  { floor: '3F', room: 'Office 302', bounds: getSouthBounds(0.347, 0.611), parts: PLANNED_OFFICE },
];
