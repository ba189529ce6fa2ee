import { useNavigation } from '@react-navigation/native';

import { useExtensions } from '../../extensions';
import { useIsReadOnly } from '../../sync';
import { useMarkRead } from './useMarkRead';

/**
 * Returns `openNotification(notification)`, which marks it as read and opens what it is about: the
 * `route` of its refType with the record's id, or its `tab` when it is about several records.
 */
export function useOpenNotification() {
  const navigation = useNavigation();
  const routes = useExtensions('notificationRoutes');
  const isReadOnly = useIsReadOnly();
  const { markRead } = useMarkRead();

  return function openNotification({ id, refType, refId, readAt }) {
    if (!readAt && !isReadOnly) {
      markRead([id]);
    }
    const target = routes.find(({ key }) => key === refType);
    if (target && refId) {
      navigation.navigate(target.route, target.getParams?.(refId) ?? { id: refId });
    } else if (target?.tab) {
      navigation.popTo('Main', { screen: target.tab });
    } else if (target?.getParams) {
      navigation.navigate(target.route, target.getParams(null));
    }
  };
}
