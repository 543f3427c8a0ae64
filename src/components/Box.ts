import { createBox } from '@shopify/restyle';

import type { Theme } from '@/src/theme/theme';

export const Box = createBox<Theme>();
