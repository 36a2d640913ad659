import { emberWatch } from './emberWatch/emberWatch';
import { quiltQuarrel } from './quiltQuarrel/quiltQuarrel';
import { tuckIn } from './tuckIn/tuckIn';

export const GAMES = [quiltQuarrel, emberWatch, tuckIn];
