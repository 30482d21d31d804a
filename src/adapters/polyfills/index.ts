// Must be the first import of each native entry: ssh2 reads the Buffer and crypto globals while it loads.
import { install } from "react-native-quick-crypto";
import "./install-buffer";
import "./install-next-tick";
import "./install-plural-rules";

install();
