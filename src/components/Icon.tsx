import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import Table from 'lucide-react-native/icons/table';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { usePalette, type ColorName } from '../theme';

const GLYPHS = {
  add: Plus,
  archive: FileArchive,
  audio: AudioLines,
  back: ArrowLeft,
  backup: HardDriveUpload,
  bookmark: Bookmark,
  bookmarkAdd: BookmarkPlus,
  bookmarkOutline: Bookmark,
  check: Check,
  close: X,
  copy: Copy,
  delete: Trash2,
  edit: Pencil,
  export: Share,
  files: FolderOpen,
  info: Info,
  lock: Lock,
  loop: Repeat,
  markIn: ArrowRightFromLine,
  markOut: ArrowRightToLine,
  microphone: Mic,
  microphoneOff: MicOff,
  next: ChevronRight,
  note: TextAlignStart,
  notesFile: FileText,
  pause: Pause,
  pending: Clock,
  play: Play,
  previous: ChevronLeft,
  restore: ArchiveRestore,
  retry: RefreshCw,
  return: Undo2,
  search: Search,
  settings: Settings,
  skipBack: RotateCcw,
  skipForward: RotateCw,
  stop: Square,
  table: Table,
  warning: TriangleAlert,
  wifi: Wifi,
  wifiOff: WifiOff,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type GlyphName = keyof typeof GLYPHS;

const FILLED_GLYPHS: readonly GlyphName[] = ['bookmark', 'pause', 'play', 'stop'];

interface IconProps {
  name: GlyphName;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  name,
  color = 'onSurface',
  size = 24,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = usePalette();
  const LucideIcon = GLYPHS[name];
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      fill={FILLED_GLYPHS.includes(name) ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ minWidth: size }}
    />
  );
}
