import { buildMapsUrl, useOpenUrl } from '../../../components';
import { QuickAction } from '../../../design-system';
import { toWebsiteUrl } from '../website';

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

export function WebsiteQuickAction({ organization }) {
  const openUrl = useOpenUrl();

  return organization.website ? (
    <QuickAction
      icon="web"
      label="Site"
      onPress={() => openUrl(toWebsiteUrl(organization.website))}
    />
  ) : null;
}
