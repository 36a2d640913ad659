import { quiltQuarrel } from './quiltQuarrel/quiltQuarrel';

export const GAMES = [quiltQuarrel];
