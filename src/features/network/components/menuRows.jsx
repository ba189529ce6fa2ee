import { RouteAction, RouteRow } from '../../../components';
import { getExtensionNode } from '../nodeTypes';

export function NetworkMenuActions({ onClose, ...props }) {
  const { type, id } = getExtensionNode(props);

  return (
    <>
      <RouteAction
        icon="graph-outline"
        label="Show network"
        route="Network"
        params={{ type, id }}
        onClose={onClose}
      />
      <RouteAction
        icon="handshake-outline"
        label="Who can introduce me?"
        route="Introductions"
        params={{ type, id }}
        onClose={onClose}
      />
    </>
  );
}

export function IntroductionsRow() {
  return (
    <RouteRow
      icon="handshake-outline"
      tone="success"
      title="Introductions"
      subtitle="Find a way to a person or company"
      route="Introductions"
    />
  );
}
