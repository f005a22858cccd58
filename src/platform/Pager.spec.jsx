import { fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import PagerView from 'react-native-pager-view'

import { Pager } from './Pager.jsx'

describe('Pager', () => {
  const onPageChange = jest.fn()
  const createPager = pageIndex => <Pager pageIndex={pageIndex} onPageChange={onPageChange}><View /><View /></Pager>
  const selectNativePage = position => fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } })
  let setPage

  beforeEach(() => {
    render(createPager(0))
    setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage').mockImplementation(() => {})
  })

  it('reports a swipe without commanding the native view, which is already moving', () => {
    selectNativePage(1)
    screen.rerender(createPager(1))

    expect(onPageChange.mock.calls).toEqual([[1]])
    expect(setPage).not.toHaveBeenCalled()
  })

  it('moves to a new pageIndex without reporting it back', () => {
    screen.rerender(createPager(1))
    selectNativePage(1)

    expect(setPage.mock.calls).toEqual([[1]])
    expect(onPageChange).not.toHaveBeenCalled()
  })
})
