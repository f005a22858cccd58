import { NavigationContext } from '@react-navigation/native'
import { useContext, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useStyles } from '../styles/index.js'
import { IconButton } from './Button.jsx'
import { DoubleTapGuard } from './DoubleTapGuard.jsx'
import { RevealFieldContext, useFieldScrolling } from './fieldScrolling.js'
import { Text } from './Text.jsx'

/**
 * The frame of a screen: a header if it has a `title`, padded content that scrolls, and a `footer` pinned above the
 * keyboard and the safe area. `headerLeft` replaces the Back button. With `isScrollable={false}` the content fills the
 * remaining height, for a screen that brings its own list; `scrollRef` is then that list's ref, if the list has a text
 * field.
 */
export function Screen ({
  title,
  headerLeft,
  headerRight,
  footer,
  isScrollable = true,
  scrollRef: providedScrollRef,
  children
}) {
  const { t } = useTranslation()
  const navigation = useContext(NavigationContext)
  const styles = useStyles(createStyles)
  const backButton = navigation?.canGoBack() && (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  )
  const leftContent = headerLeft ?? backButton
  const defaultScrollRef = useRef(null)
  const scrollRef = providedScrollRef ?? defaultScrollRef
  const revealField = useFieldScrolling(scrollRef)

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <SafeAreaView style={styles.root}>
        {Boolean(title) && (
          <View style={[styles.header, !leftContent && styles.leftInset, !headerRight && styles.rightInset]}>
            {leftContent}
            <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {headerRight}
          </View>
        )}
        {isScrollable ? (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
            <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {Boolean(footer) && <DoubleTapGuard style={styles.footer}>{footer}</DoubleTapGuard>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

function createStyles ({ colors, tapTarget, unit }) {
  const content = { gap: unit * 1.5, paddingHorizontal: unit * 2 }
  return {
    root: { flex: 1, backgroundColor: colors.background },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: tapTarget },
    leftInset: { paddingLeft: unit * 2 },
    rightInset: { paddingRight: unit * 2 },
    title: { flex: 1 },
    scrollContent: { ...content, flexGrow: 1, paddingTop: unit / 2, paddingBottom: unit * 2 },
    fixedContent: { ...content, flex: 1 },
    footer: { gap: unit, paddingHorizontal: unit * 2, paddingTop: unit, paddingBottom: unit * 1.5 }
  }
}
