import { Avatar } from '../../../design-system';
import { RECORD_KINDS } from '../../../utils/recordKinds';

export function NodeAvatar({ node, ...avatarProps }) {
  return (
    <Avatar
      id={node.id}
      name={node.name}
      shape={RECORD_KINDS[node.type].avatarShape}
      {...avatarProps}
    />
  );
}
