// Exported by name, a module runs when it is first used. `export *` would run them all at start-up.
export * from './art';
export { Button } from './controls/Button';
export { Choice } from './controls/Choice';
export { DayField, type DayFieldProps } from './controls/DayField';
export { Field, fieldBox, FieldFrame } from './controls/Field';
export { HardwareKeys, type HardwareKeysProps } from './controls/HardwareKeys';
export { HoldButton } from './controls/HoldButton';
export { Keypad, type KeyPress } from './controls/Keypad';
export { PillButton, RoundButton } from './controls/RoundButton';
export { MenuRow, SwitchRow, TickRow } from './controls/rows';
export { Tappable, type TappableProps } from './controls/Tappable';
export { Card, surfaces } from './display/Card';
export { FactChip, FactChips } from './display/FactChip';
export { FactMap } from './display/FactMap';
export { StateLegend } from './display/factMarks';
export { Meter } from './display/Meter';
export { PondBackdrop } from './display/PondBackdrop';
export { NoticeShore, PondScene, Shore, SparePond } from './display/PondScene';
export { GoldStar, StarredPad, Stars, starsText } from './display/Stars';
export { BAND_LOOKS, BandTag, RankTag, Readout, Tag, type TagLook } from './display/tags';
export { WeekRow } from './display/WeekRow';
export { OperationWell, PictureWell, Well } from './display/Well';
export { useAnnouncement } from './feedback/announce';
export { Dialog, DialogFrame, DialogPage } from './feedback/Dialog';
export { MenuDialog, type MenuItem } from './feedback/MenuDialog';
export { InfoCard } from './feedback/InfoCard';
export { EmptyState, Loading } from './feedback/EmptyState';
export { Problem } from './feedback/Problem';
export { Replies } from './feedback/Replies';
export { StandingProblem } from './feedback/StandingProblem';
export { showToast, ToastHost } from './feedback/Toast';
export { useLeaveQuestion } from './feedback/useLeaveQuestion';
export { Captioned } from './layout/Captioned';
export { clamp } from './layout/clamp';
export { LISTED } from './layout/listed';
export { NoticeScreen } from './layout/NoticeScreen';
export { styleForEachHue } from './hueStyles';
export { Coverable } from './layout/Coverable';
export { afterPaint, FurtherDown, useFirstPaint, useInViewFirst } from './layout/firstPaint';
export { Screen } from './layout/Screen';
export { Section } from './layout/Section';
export { Column, Row, Spread, Tiles, type StackProps } from './layout/stacks';
export { TitleBar } from './layout/TitleBar';
export { useBox, type Box } from './layout/useBox';
export { offerSystemBack, ScreenInUse, useSystemBack } from './layout/useSystemBack';
export { useViewport, type Viewport } from './layout/useViewport';
export { Confetti } from './motion/Confetti';
export { followCalmMotion, Motion, useCalmMotion, type Move } from './motion/Motion';
export { moves } from './motion/moves';
export { useNow, useToday } from './motion/useNow';
export { Irreversible } from './requests/Irreversible';
export { failureText, useAction, type Action } from './requests/useAction';
export { Waiting } from './requests/Waiting';
export { fitFigures } from './text/fitFigures';
export { fontFiles } from './text/fontFiles';
export { loadFonts } from './text/loadFonts';
export { Pinned, Unpinned } from './text/Pinned';
export { addStrings } from './text/strings';
export { Txt } from './text/Txt';
export {
  clockText,
  dayText,
  formatDay,
  friendName,
  namesText,
  outfitName,
  words,
} from './text/words';
export {
  hues,
  measure,
  palette,
  radius,
  shadow,
  size,
  space,
  textLooks,
  typeface,
  type Hue,
  type TextLook,
} from './tokens';
export { TopicPicker } from './topic/TopicPicker';
export { UpdateNeeded } from './topic/UpdateNeeded';
export { TapGuard, TapShield } from './controls/TapShield';
