import type { EditableFields } from '@/domain/entities';

import {
  ACOUSTIC_CEILING,
  BEAM_CLADDING,
  BOARD_WALL,
  COATED_WALL,
  type DemoRoom,
  FLOOR_TILE,
  markAbsent,
  markDeemed,
  markPresent,
  markSampled,
  SIDING_WALL,
  SILICATE_CEILING,
  SLATE_ROOF,
} from './parts';

export interface DemoProject {
  clientName: string;
  header: Omit<
    EditableFields<'project'>,
    'clientId' | 'surveyFrom' | 'surveyTo' | 'partnerCompanyIds'
  >;
  /** The survey period in days from today, so that the data never looks stale. */
  surveyDays: [from: number, to: number];
  rooms: DemoRoom[];
}

/** Its parts come from `seedOfficeSurvey`. */
export const OFFICE_PROJECT: DemoProject = {
  clientName: 'Aoba Estate',
  header: {
    name: 'Minato Office Building',
    siteAddress: '2-4 Kaigan, Minato, Tokyo',
    buildingUse: 'Office',
    structure: 'RC',
    floorAreaM2: 1008,
    yearBuilt: 1974,
    constructionStart: '1973-05-14',
    status: 'surveying',
  },
  surveyDays: [-8, 3],
  rooms: [],
};

export const OTHER_PROJECTS: DemoProject[] = [
  {
    clientName: '山手商事株式会社',
    header: {
      name: '山手第二ビル 改修工事',
      siteAddress: '東京都品川区大崎3丁目',
      buildingUse: '事務所',
      structure: 'SRC',
      floorAreaM2: 2140,
      yearBuilt: 1986,
      constructionStart: '1985-02-01',
      status: 'planning',
    },
    surveyDays: [21, 23],
    rooms: [
      {
        floor: '1F',
        room: '事務室',
        parts: [markSampled(ACOUSTIC_CEILING), BOARD_WALL, FLOOR_TILE],
      },
      { floor: '1F', room: '給湯室', parts: [markSampled(SILICATE_CEILING), BOARD_WALL] },
    ],
  },
  {
    clientName: 'Sakura Housing',
    header: {
      name: 'Sakura Apartments',
      siteAddress: '1-9 Honcho, Kawasaki',
      buildingUse: 'Apartments',
      structure: 'wood',
      floorAreaM2: 286,
      yearBuilt: 1991,
      constructionStart: '1990-10-08',
      status: 'submitted',
    },
    surveyDays: [-60, -59],
    rooms: [
      { floor: '1F', room: 'Exterior', parts: [markDeemed(SIDING_WALL)] },
      {
        floor: '1F',
        room: 'Unit 101',
        parts: [markDeemed(SILICATE_CEILING), markAbsent(BOARD_WALL), markAbsent(FLOOR_TILE)],
      },
      {
        floor: '2F',
        room: 'Unit 201',
        parts: [markDeemed(SILICATE_CEILING), markAbsent(BOARD_WALL), markAbsent(FLOOR_TILE)],
      },
    ],
  },
  {
    clientName: 'Nishi Logistics',
    header: {
      name: 'Harbour Warehouse No. 3',
      siteAddress: '8 Daikoku, Yokohama',
      buildingUse: 'Warehouse',
      structure: 'steel',
      floorAreaM2: 3200,
      yearBuilt: 1982,
      constructionStart: '1981-09-01',
      status: 'planning',
    },
    surveyDays: [10, 12],
    rooms: [
      {
        floor: '1F',
        room: 'Storage hall',
        parts: [markSampled(SLATE_ROOF), markSampled(BEAM_CLADDING), COATED_WALL],
      },
      { floor: '1F', room: 'Office', parts: [ACOUSTIC_CEILING, BOARD_WALL, FLOOR_TILE] },
    ],
  },
  {
    clientName: 'Kita Board of Education',
    header: {
      name: 'Kita Primary School Gym',
      siteAddress: '5-1 Akabane, Kita, Tokyo',
      buildingUse: 'School gymnasium',
      structure: 'steel',
      floorAreaM2: 780,
      yearBuilt: 1979,
      constructionStart: '1978-07-20',
      status: 'reporting',
    },
    surveyDays: [-24, -22],
    rooms: [
      {
        floor: '1F',
        room: 'Arena',
        parts: [
          markPresent(BEAM_CLADDING, 'S-001'),
          markDeemed(SLATE_ROOF),
          markAbsent(COATED_WALL),
        ],
      },
      {
        floor: '1F',
        room: 'Equipment room',
        parts: [
          markAbsent(ACOUSTIC_CEILING),
          markAbsent(BOARD_WALL),
          markPresent(FLOOR_TILE, 'S-002'),
        ],
      },
    ],
  },
];
