import {
  drawBalloons,
  drawCabin,
  drawLighthouse,
  drawSkyline,
  drawViaduct,
  drawWindmill,
} from './landmarkScenes';
import {
  drawDunes,
  drawForest,
  drawIsland,
  drawMountains,
  drawPlanet,
  drawWaves,
} from './natureScenes';

export const FILM_SCENES = {
  mountains: drawMountains,
  waves: drawWaves,
  skyline: drawSkyline,
  forest: drawForest,
  dunes: drawDunes,
  lighthouse: drawLighthouse,
  balloons: drawBalloons,
  planet: drawPlanet,
  viaduct: drawViaduct,
  cabin: drawCabin,
  windmill: drawWindmill,
  island: drawIsland,
};
