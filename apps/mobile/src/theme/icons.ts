import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bold from 'lucide-react-native/icons/bold';
import BookOpen from 'lucide-react-native/icons/book-open';
import Braces from 'lucide-react-native/icons/braces';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Code from 'lucide-react-native/icons/code';
import Copy from 'lucide-react-native/icons/copy';
import Divide from 'lucide-react-native/icons/divide';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Film from 'lucide-react-native/icons/film';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Heading from 'lucide-react-native/icons/heading';
import Image from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTree from 'lucide-react-native/icons/list-tree';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Radical from 'lucide-react-native/icons/radical';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Replace from 'lucide-react-native/icons/replace';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sigma from 'lucide-react-native/icons/sigma';
import Slash from 'lucide-react-native/icons/slash';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Subscript from 'lucide-react-native/icons/subscript';
import Sun from 'lucide-react-native/icons/sun';
import Superscript from 'lucide-react-native/icons/superscript';
import Table from 'lucide-react-native/icons/table';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import TextQuote from 'lucide-react-native/icons/text-quote';
import TextSearch from 'lucide-react-native/icons/text-search';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

/** Imported one by one: the package's root adds thousands of modules. */
export const icons = {
  // General
  add: Plus,
  minus: Minus,
  back: ChevronLeft,
  forward: ChevronRight,
  up: ChevronUp,
  down: ChevronDown,
  close: X,
  check: Check,
  more: Ellipsis,
  retry: RotateCw,
  info: Info,
  error: CircleAlert,
  success: CircleCheck,
  // Navigation
  library: LibraryBig,
  search: Search,
  settings: Settings,
  foldList: PanelLeftClose,
  unfoldList: PanelLeftOpen,
  // Item actions
  pin: Pin,
  unpin: PinOff,
  edit: Pencil,
  duplicate: Copy,
  delete: Trash2,
  openWith: ExternalLink,
  share: Share2,
  import: FolderInput,
  export: FileDown,
  // Backup
  backup: Archive,
  restore: ArchiveRestore,
  merge: Merge,
  folder: FolderOpen,
  calendar: Calendar,
  // Settings
  light: Sun,
  dark: Moon,
  system: Smartphone,
  fontSize: ALargeSmall,
  timer: Timer,
  privacy: ShieldCheck,
  offline: CloudOff,
  licences: Scale,
  // Editor and Viewer
  find: TextSearch,
  replace: Replace,
  outline: ListTree,
  preview: Eye,
  wrap: TextWrap,
  // Toolbar
  undo: Undo2,
  redo: Redo2,
  indent: ListIndentIncrease,
  outdent: ListIndentDecrease,
  heading: Heading,
  bold: Bold,
  italic: Italic,
  strike: Strikethrough,
  code: Code,
  quote: TextQuote,
  bulletList: List,
  numberedList: ListOrdered,
  taskList: ListChecks,
  link: Link,
  image: ImagePlus,
  table: Table,
  math: Sigma,
  backslash: Slash,
  braces: Braces,
  superscript: Superscript,
  subscript: Subscript,
  fraction: Divide,
  root: Radical,
  // Kinds of file
  markdown: NotebookPen,
  text: TextAlignStart,
  latex: Sigma,
  pdf: FileText,
  sourceFile: FileCode,
  book: BookOpen,
  document: FileType,
  picture: Image,
  audio: Music,
  video: Film,
  archive: FileArchive,
  other: File,
};

export type IconName = keyof typeof icons;
