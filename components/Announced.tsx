import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {Text, type TextProps} from './Text';
import {useTheme} from './useTheme';

/** Text that a screen reader says when it appears or changes. */
export function Announced({children, ...rest}: TextProps & {children: string}) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);

  return (
    <Text role="status" accessibilityLiveRegion="polite" {...rest}>
      {children}
    </Text>
  );
}

export function Problem({children}: {children: string | null}) {
  const {red} = useTheme().hues;
  return (
    children !== null && (
      <Announced role="alert" kind="label" color={red.text}>
        {children}
      </Announced>
    )
  );
}
