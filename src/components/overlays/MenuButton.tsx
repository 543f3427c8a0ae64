import { useRef } from 'react';
import { View } from 'react-native';

import { GlassButton } from '../GlassButton';
import { IconButton } from '../IconButton';
import type { IconName } from '../iconTable';

import { Menu, type MenuItem } from './Menu';
import { useOverlayPresenter } from './OverlayHost';

interface MenuButtonProps {
  /** The accessibility label. */
  label: string;
  items: readonly MenuItem[];
  /** `glass` suits a header, `plain` a row. */
  appearance: 'glass' | 'plain';
  icon?: IconName;
}

export function MenuButton({ label, items, appearance, icon = 'more' }: MenuButtonProps) {
  const presentOverlay = useOverlayPresenter();
  const anchorRef = useRef<View>(null);
  const Trigger = appearance === 'glass' ? GlassButton : IconButton;

  async function openMenu() {
    const anchor = anchorRef.current;
    const item = await presentOverlay<MenuItem>((close) => (
      <Menu items={items} anchor={anchor} onClose={close} />
    ));
    item?.onSelect();
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <Trigger label={label} icon={icon} onPress={() => void openMenu()} />
    </View>
  );
}
