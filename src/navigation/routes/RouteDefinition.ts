import type { ReactNode } from 'react';

export interface RouteDefinition {
  component: (props: never) => ReactNode;
  /** The deep link, such as `games/:gameId`. Notifications open screens by it. */
  path?: string;
  /** `sheet` overlays the previous screen, and `cover` slides up over it. The default is a push. */
  presentation?: 'sheet' | 'cover';
}

export type Routes<ParamList> = Record<keyof ParamList, RouteDefinition>;

export type RouteTable = Record<string, RouteDefinition>;
