import { Text } from '@/src/components/Text';

/** The line above a group of controls, such as "CC locks · 2 of 4". */
export function GroupLabel({ title, detail }: { title: string; detail: string }) {
  return (
    <Text variant="footnote" role="heading" paddingTop="s" paddingBottom="xxs">
      {title} · {detail}
    </Text>
  );
}
