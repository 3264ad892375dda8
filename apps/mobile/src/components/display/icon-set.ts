// Each icon is imported alone, because the package's root adds 2.5 MB to the bundle.
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import ArrowLeftRightIcon from "lucide-react-native/icons/arrow-left-right";
import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import BellIcon from "lucide-react-native/icons/bell";
import Building2Icon from "lucide-react-native/icons/building-complex";
import CalculatorIcon from "lucide-react-native/icons/calculator";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import CameraIcon from "lucide-react-native/icons/camera";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import ChevronsLeftIcon from "lucide-react-native/icons/chevrons-left";
import ChevronsRightIcon from "lucide-react-native/icons/chevrons-right";
import CircleAlertIcon from "lucide-react-native/icons/circle-exclamation-point";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import ClockIcon from "lucide-react-native/icons/clock";
import CloudRainIcon from "lucide-react-native/icons/cloud-rain";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import EllipsisVerticalIcon from "lucide-react-native/icons/ellipsis-vertical";
import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileTextIcon from "lucide-react-native/icons/file-text";
import GlobeIcon from "lucide-react-native/icons/globe";
import HammerIcon from "lucide-react-native/icons/hammer";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import InfoIcon from "lucide-react-native/icons/info";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import LockIcon from "lucide-react-native/icons/lock";
import LogOutIcon from "lucide-react-native/icons/log-out";
import PinIcon from "lucide-react-native/icons/map-pin";
import MenuIcon from "lucide-react-native/icons/menu";
import MinusIcon from "lucide-react-native/icons/minus";
import PencilIcon from "lucide-react-native/icons/pencil";
import PhoneIcon from "lucide-react-native/icons/phone";
import PlusIcon from "lucide-react-native/icons/plus";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import RulerIcon from "lucide-react-native/icons/ruler";
import SearchIcon from "lucide-react-native/icons/search";
import SettingsIcon from "lucide-react-native/icons/settings";
import ShareIcon from "lucide-react-native/icons/share";
import ShovelIcon from "lucide-react-native/icons/shovel";
import Trash2Icon from "lucide-react-native/icons/trash";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-exclamation-point";
import TruckIcon from "lucide-react-native/icons/truck";
import UserIcon from "lucide-react-native/icons/user";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import UserXIcon from "lucide-react-native/icons/user-x";
import UsersIcon from "lucide-react-native/icons/users";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import XIcon from "lucide-react-native/icons/x";
import ZoomInIcon from "lucide-react-native/icons/zoom-in";
import ZoomOutIcon from "lucide-react-native/icons/zoom-out";

export const ICONS = {
  "alarm-clock": AlarmClockIcon,
  "arrow-down": ArrowDownIcon,
  "arrow-left": ArrowLeftIcon,
  "arrow-left-right": ArrowLeftRightIcon,
  "arrow-right": ArrowRightIcon,
  "arrow-up": ArrowUpIcon,
  bell: BellIcon,
  "building-2": Building2Icon,
  calculator: CalculatorIcon,
  calendar: CalendarIcon,
  "calendar-days": CalendarDaysIcon,
  camera: CameraIcon,
  "chart-column": ChartColumnIcon,
  check: CheckIcon,
  "chevron-down": ChevronDownIcon,
  "chevron-left": ChevronLeftIcon,
  "chevron-right": ChevronRightIcon,
  "chevron-up": ChevronUpIcon,
  "chevrons-left": ChevronsLeftIcon,
  "chevrons-right": ChevronsRightIcon,
  "circle-alert": CircleAlertIcon,
  "circle-check": CircleCheckIcon,
  "clipboard-list": ClipboardListIcon,
  clock: ClockIcon,
  "cloud-rain": CloudRainIcon,
  "cloud-upload": CloudUploadIcon,
  "ellipsis-vertical": EllipsisVerticalIcon,
  eye: EyeIcon,
  "eye-off": EyeOffIcon,
  "file-spreadsheet": FileSpreadsheetIcon,
  "file-text": FileTextIcon,
  globe: GlobeIcon,
  hammer: HammerIcon,
  image: ImageIcon,
  "image-off": ImageOffIcon,
  info: InfoIcon,
  "list-checks": ListChecksIcon,
  lock: LockIcon,
  "log-out": LogOutIcon,
  "map-pin": PinIcon,
  menu: MenuIcon,
  minus: MinusIcon,
  pencil: PencilIcon,
  phone: PhoneIcon,
  plus: PlusIcon,
  "refresh-cw": RefreshCwIcon,
  ruler: RulerIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shovel: ShovelIcon,
  "trash-2": Trash2Icon,
  "triangle-alert": TriangleAlertIcon,
  truck: TruckIcon,
  user: UserIcon,
  "user-plus": UserPlusIcon,
  "user-x": UserXIcon,
  users: UsersIcon,
  "wifi-off": WifiOffIcon,
  x: XIcon,
  "zoom-in": ZoomInIcon,
  "zoom-out": ZoomOutIcon,
} as const;

export type IconName = keyof typeof ICONS;
