import type { ReactElement } from 'react';
import { styles } from './Banner.styles';
import { Button } from './Button';

interface BannerButtonProps {
  readonly label: string;
  onPress(): void;
}

export function BannerButton(props: BannerButtonProps): ReactElement {
  return <Button {...props} variant="onTint" isCompact style={styles.button} />;
}
