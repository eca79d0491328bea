import type { ActView } from '@telemed/contract/acts'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View, type ViewStyle } from 'react-native'
import type { Reading } from '@/data/read'
import { Measurements } from '@/features/consultations/measurements'
import { Reason } from '@/features/consultations/reason'
import { ReportDraft } from '@/features/consultations/report-draft'
import { Viewer } from '@/features/documents/viewer/viewer'
import { IconButton } from '@/ui/button'
import { useFailureTexts } from '@/ui/failure-texts'
import { Layer } from '@/ui/layer'
import { Inline } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { TabStrip } from '@/ui/tab-strip'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { RADIUS, useColors } from '@/ui/tokens'
import { useWidth } from '@/ui/width'
import { useCallTexts } from '../texts'
import { CallChat } from './chat'
import { CallDocuments } from './documents'
import type { Pane, PanelState } from './use-panel'

interface PanelProps {
  panel: PanelState
  actId: string
  reading: Reading<ActView>
}

/** From edge to edge, which keeps four French tabs on one line. */
const DRAWER = { marginHorizontal: -12 }

/** A drawer under the picture on a phone, a column beside it elsewhere. Closing it loses nothing that was typed. */
export function Panel({ panel, actId, reading }: PanelProps): ReactElement {
  const texts = useCallTexts()
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const { surface, divider } = useColors()
  const { pane, panes, document } = panel
  const screen = useWidth()
  const isPhone = screen === 'phone'

  const width = screen === 'sidebar' ? 420 : 380
  const size: ViewStyle = isPhone
    ? { ...DRAWER, flex: document ? 3 : 2 }
    : document
      ? { flex: 1.5 }
      : { width }
  const rule = { borderBottomWidth: 1, borderColor: divider }

  const about = (content: (act: ActView) => ReactNode): ReactElement => (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: 16, gap: 16 }}>
      <Loaded reading={reading}>{content}</Loaded>
    </ScrollView>
  )
  const contents: Record<Pane, ReactElement> = {
    chat: <CallChat actId={actId} messages={panel.messages} onRead={panel.read} />,
    documents: about((act) => <CallDocuments act={act} onRead={panel.read} />),
    measurements: about((act) => (
      <>
        {!panes.includes('report') && <Reason act={act} />}
        <Measurements act={act} />
      </>
    )),
    report: about((act) =>
      act.closedAt ? (
        <Text color="muted">{failures.act_closed}</Text>
      ) : (
        <>
          <Reason act={act} />
          <ReportDraft act={act} />
        </>
      ),
    ),
  }

  return (
    <View
      role="complementary"
      style={[
        size,
        {
          display: pane ? 'flex' : 'none',
          backgroundColor: surface,
          borderRadius: RADIUS.card,
          overflow: 'hidden',
        },
      ]}
    >
      <Inline gap={0} style={rule}>
        {document ? (
          <>
            <IconButton icon={ArrowLeft} label={common.back} onPress={panel.back} />
            <Text strong level={2} style={{ flex: 1 }}>
              {document.name}
            </Text>
          </>
        ) : (
          <TabStrip<Pane>
            tabs={panes.map((name) => ({ name, label: texts[name], count: panel.unseen[name] }))}
            chosen={pane}
            onChoose={panel.show}
          />
        )}
        <IconButton icon={X} label={texts.closePanel} onPress={() => panel.show(null)} />
      </Inline>
      {panes.map((name) => (
        <Layer key={name} isShown={name === pane && !document}>
          {contents[name]}
        </Layer>
      ))}
      {document && <Viewer key={document.id} document={document} />}
    </View>
  )
}
