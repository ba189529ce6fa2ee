import { buildMapsUrl, useOpenUrl } from '../../../components';
import { QuickAction } from '../../../design-system';

export function RouteQuickAction({ organization }) {
  const openUrl = useOpenUrl();

  return organization.address || organization.city ? (
    <QuickAction
      icon="map-marker-outline"
      label="Route"
      onPress={() => openUrl(buildMapsUrl(organization))}
    />
  ) : null;
}
