import { socialEntities } from './entities';

export const socialFeature = { entities: socialEntities };
