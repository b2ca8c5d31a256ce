import type { TargetType } from '@forereel/core';
import { formatInitials } from '@/text/placeholders';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  name: string;
  url: string | null;
  size: number;
  /** People are round; everything else is a rounded square. */
  type?: TargetType;
}

export function Avatar({ name, url, size, type }: Props) {
  return (
    <Picture
      url={url}
      name={name}
      style={{
        width: size,
        height: size,
        borderRadius: type === 'person' ? size / 2 : size / 4,
      }}
      fallback={
        <Text
          variant="section"
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size / 2 }}
        >
          {formatInitials(name)}
        </Text>
      }
    />
  );
}
