import { auth } from './auth';
import { camera } from './camera';
import { clients } from './clients';
import { common } from './common';
import { drawings } from './drawings';
import { exchange } from './exchange';
import { government } from './government';
import { map } from './map';
import { people } from './people';
import { plan } from './plan';
import { projects } from './projects';
import { reports } from './reports';
import { samples } from './samples';
import { survey } from './survey';
import { sync } from './sync';
import { terms } from './terms';

export const ja = {
  ...common,
  ...terms,
  auth,
  camera,
  clients,
  drawings,
  exchange,
  government,
  map,
  people,
  plan,
  projects,
  reports,
  samples,
  survey,
  sync,
};
