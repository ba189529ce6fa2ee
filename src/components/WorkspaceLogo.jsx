import { Image, View } from 'react-native';

import { Avatar, createThemedStyles } from '../design-system';

/** The workspace's logo, or its initials when it has none. */
export function WorkspaceLogo({ workspace, size = 40 }) {
  const styles = useStyles();

  if (!workspace.logo) {
    return <Avatar id={workspace.id} name={workspace.name} shape="square" size={size} />;
  }
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Image
        alt={`Logo of ${workspace.name}`}
        source={{ uri: workspace.logo }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // Logos are made for paper, so the tile stays white in the dark theme.
  tile: {
    padding: spacing.xs,
    backgroundColor: colors.onBrand,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  image: { flex: 1 },
}));
