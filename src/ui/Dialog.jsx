import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/index.js'
import { Button, ButtonRow } from './Button.jsx'
import { DoubleTapGuard } from './DoubleTapGuard.jsx'
import { RevealFieldContext, useFieldScrolling } from './fieldScrolling.js'
import { Text } from './Text.jsx'

/** A bottom sheet that is open while it is mounted. `children` scroll; `actions` are pinned to the bottom. */
export function Dialog ({ title, message, actions, onDismiss, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const scrollRef = useRef(null)
  const revealField = useFieldScrolling(scrollRef)

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <GestureHandlerRootView style={styles.backdrop}>
        <DoubleTapGuard style={styles.container}>
          <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
            <Pressable role="button" aria-label={t('common.close')} onPress={onDismiss} style={styles.dismissArea} />
            <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
              <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text variant="title" role="heading">{title}</Text>
                {Boolean(message) && <Text>{message}</Text>}
                <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
              </ScrollView>
              <View style={styles.actions}>{actions}</View>
            </View>
          </KeyboardAvoidingView>
        </DoubleTapGuard>
      </GestureHandlerRootView>
    </Modal>
  )
}

/** A confirmation dialog. Confirming calls `onDismiss`, then `onConfirm`. */
export function ConfirmDialog ({ confirmLabel, cancelLabel, isDestructive, onConfirm, onDismiss, ...dialogProps }) {
  const { t } = useTranslation()

  function handleConfirm () {
    onDismiss()
    onConfirm()
  }

  const actions = (
    <ButtonRow>
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onDismiss} />
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
    </ButtonRow>
  )
  return <Dialog actions={actions} onDismiss={onDismiss} {...dialogProps} />
}

function createStyles ({ colors, radius, tapTarget, unit }) {
  return {
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    container: { flex: 1 },
    dismissArea: { flexGrow: 1, minHeight: tapTarget, outlineStyle: 'solid', outlineWidth: 0 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius * 1.5,
      borderTopRightRadius: radius * 1.5,
      backgroundColor: colors.card
    },
    content: { gap: unit * 1.5, padding: unit * 2 },
    actions: { gap: unit, paddingHorizontal: unit * 2, paddingBottom: unit * 1.5 }
  }
}
