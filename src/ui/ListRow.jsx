import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

/**
 * A row with a divider. `right` sits beside the text and `children` below it, both inside the tap target;
 * `action` is a separate control at the end. A pressable row without `action` shows a chevron.
 */
export function ListRow ({
  title,
  subtitle,
  icon,
  color,
  right,
  action,
  onPress,
  hasChevron = !action,
  children,
  ...containerProps
}) {
  const styles = useStyles(createStyles)
  const Container = onPress ? Touchable : View

  return (
    <View style={styles.root}>
      <Container style={styles.container} {...(onPress && { onPress })} {...containerProps}>
        <View style={styles.line}>
          {Boolean(icon) && <Icon name={icon} color={color} />}
          <View style={styles.text}>
            <Text variant="label" color={color}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
          </View>
          {right}
          {Boolean(onPress) && hasChevron && <Icon name="chevron-right" color="secondary" />}
        </View>
        {children}
      </Container>
      {action}
    </View>
  )
}

function createStyles ({ colors, tapTarget, unit }) {
  return {
    root: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.divider },
    container: { flex: 1, justifyContent: 'center', minHeight: tapTarget, paddingVertical: unit / 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: unit },
    text: { flex: 1, paddingVertical: unit / 2 }
  }
}
