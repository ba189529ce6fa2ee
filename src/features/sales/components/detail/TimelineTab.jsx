import { Timeline } from '../../../activities';
import { getActivityLinks } from '../../hooks/useSaleActions';

export function TimelineTab({ sale }) {
  return <Timeline {...getActivityLinks(sale)} />;
}
