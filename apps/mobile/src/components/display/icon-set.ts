// Each icon is imported alone, because the package's root adds 2.5 MB to the bundle.
import * as AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import * as ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import * as ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import * as ArrowLeftRightIcon from "lucide-react-native/icons/arrow-left-right";
import * as ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import * as ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import * as BellIcon from "lucide-react-native/icons/bell";
import * as Building2Icon from "lucide-react-native/icons/building-complex";
import * as CalculatorIcon from "lucide-react-native/icons/calculator";
import * as CalendarIcon from "lucide-react-native/icons/calendar";
import * as CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import * as CameraIcon from "lucide-react-native/icons/camera";
import * as ChartColumnIcon from "lucide-react-native/icons/chart-column";
import * as CheckIcon from "lucide-react-native/icons/check";
import * as ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import * as ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import * as ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import * as ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import * as ChevronsLeftIcon from "lucide-react-native/icons/chevrons-left";
import * as ChevronsRightIcon from "lucide-react-native/icons/chevrons-right";
import * as CircleAlertIcon from "lucide-react-native/icons/circle-exclamation-point";
import * as CircleCheckIcon from "lucide-react-native/icons/circle-check";
import * as ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import * as ClockIcon from "lucide-react-native/icons/clock";
import * as CloudRainIcon from "lucide-react-native/icons/cloud-rain";
import * as CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import * as EllipsisVerticalIcon from "lucide-react-native/icons/ellipsis-vertical";
import * as EyeIcon from "lucide-react-native/icons/eye";
import * as EyeOffIcon from "lucide-react-native/icons/eye-off";
import * as FileTextIcon from "lucide-react-native/icons/file-text";
import * as GlobeIcon from "lucide-react-native/icons/globe";
import * as HammerIcon from "lucide-react-native/icons/hammer";
import * as ImageIcon from "lucide-react-native/icons/image";
import * as ImageOffIcon from "lucide-react-native/icons/image-off";
import * as InfoIcon from "lucide-react-native/icons/info";
import * as ListChecksIcon from "lucide-react-native/icons/list-checks";
import * as LockIcon from "lucide-react-native/icons/lock";
import * as LogOutIcon from "lucide-react-native/icons/log-out";
import * as PinIcon from "lucide-react-native/icons/map-pin";
import * as MenuIcon from "lucide-react-native/icons/menu";
import * as MinusIcon from "lucide-react-native/icons/minus";
import * as PencilIcon from "lucide-react-native/icons/pencil";
import * as PhoneIcon from "lucide-react-native/icons/phone";
import * as PlusIcon from "lucide-react-native/icons/plus";
import * as RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import * as RulerIcon from "lucide-react-native/icons/ruler";
import * as SearchIcon from "lucide-react-native/icons/search";
import * as SettingsIcon from "lucide-react-native/icons/settings";
import * as ShareIcon from "lucide-react-native/icons/share";
import * as ShovelIcon from "lucide-react-native/icons/shovel";
import * as SquareIcon from "lucide-react-native/icons/square";
import * as SquareCheckIcon from "lucide-react-native/icons/square-check";
import * as Trash2Icon from "lucide-react-native/icons/trash";
import * as TriangleAlertIcon from "lucide-react-native/icons/triangle-exclamation-point";
import * as TruckIcon from "lucide-react-native/icons/truck";
import * as UserIcon from "lucide-react-native/icons/user";
import * as UserPlusIcon from "lucide-react-native/icons/user-plus";
import * as UserXIcon from "lucide-react-native/icons/user-x";
import * as UsersIcon from "lucide-react-native/icons/users";
import * as WifiOffIcon from "lucide-react-native/icons/wifi-off";
import * as XIcon from "lucide-react-native/icons/x";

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
  square: SquareIcon,
  "square-check": SquareCheckIcon,
  "trash-2": Trash2Icon,
  "triangle-alert": TriangleAlertIcon,
  truck: TruckIcon,
  user: UserIcon,
  "user-plus": UserPlusIcon,
  "user-x": UserXIcon,
  users: UsersIcon,
  "wifi-off": WifiOffIcon,
  x: XIcon,
} as const;

export type IconName = keyof typeof ICONS;
