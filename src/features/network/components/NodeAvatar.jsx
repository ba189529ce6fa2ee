import { Avatar } from '../../../design-system';
import { NODE_TYPES } from '../nodeTypes';

export function NodeAvatar({ node, ...avatarProps }) {
  return (
    <Avatar id={node.id} name={node.name} shape={NODE_TYPES[node.type].shape} {...avatarProps} />
  );
}
