import { buildSite } from './support/buildSite';
import { runScript } from './support/runScript';

runScript(buildSite);
