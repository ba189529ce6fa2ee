import { useNavigation } from '@react-navigation/native';

import { Badge, Icon, IconTile, ListRow, PressableScale } from '../../../design-system';
