import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";

export const PROTOCOL_BADGES = {
  sftp: { label: "SFTP", tone: "primary", icon: KeyRound },
  ftps: { label: "FTPS", tone: "info", icon: Lock },
  ftp: { label: "FTP", tone: "neutral" },
} as const;
