import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { machine } from "node:os";
import path from "node:path";
import type { UnixAccount } from "./unix-account";

/** The daemons conflict in apt, so .ci/run unpacks their packages side by side. */
const DAEMON_DIRECTORY = process.env.FTP_DAEMON_DIRECTORY ?? "/opt/siteskiff-ftp-daemons";

export type FtpDaemonName = "vsftpd" | "proftpd" | "pure-ftpd";
export type TlsMode = "plain" | "explicit" | "implicit";

export interface FtpDaemonSettings {
  stateDirectory: string;
  account: UnixAccount;
  host: string;
  port: number;
  passivePorts: number[];
  tlsMode: TlsMode;
  certificatePath: string;
  keyPath: string;
  maxConnections: number;
  /** Further lines of the configuration file, or further arguments for Pure-FTPd. */
  configLines: string[];
}

function getDaemonPath(relativePath: string): string {
  const daemonPath = path.join(DAEMON_DIRECTORY, relativePath);
  if (existsSync(daemonPath)) return daemonPath;
  throw new Error(`${daemonPath} is missing. It is a prerequisite that .ci/run unpacks into FTP_DAEMON_DIRECTORY.`);
}

export function getDaemonEnvironment(): NodeJS.ProcessEnv {
  return { ...process.env, LD_LIBRARY_PATH: getDaemonPath(`usr/lib/${machine()}-linux-gnu`) };
}

function writeConfigFile(stateDirectory: string, lines: string[]): string {
  const configPath = path.join(stateDirectory, "daemon.conf");
  writeFileSync(configPath, `${lines.join("\n")}\n`);
  return configPath;
}

function prepareVsftpd(settings: FtpDaemonSettings): string[] {
  const { stateDirectory, host, passivePorts, tlsMode } = settings;
  const emptyDirectory = path.join(stateDirectory, "empty");
  mkdirSync(emptyDirectory);
  const configPath = writeConfigFile(stateDirectory, [
    ...(host.includes(":")
      ? ["listen=NO", "listen_ipv6=YES", `listen_address6=${host}`]
      : ["listen=YES", `listen_address=${host}`]),
    `listen_port=${settings.port}`,
    `pasv_min_port=${passivePorts[0]}`,
    `pasv_max_port=${passivePorts.at(-1)}`,
    `max_per_ip=${settings.maxConnections}`,
    `secure_chroot_dir=${emptyDirectory}`,
    "seccomp_sandbox=NO",
    "pam_service_name=other",
    "delay_failed_login=0",
    "anonymous_enable=NO",
    "local_enable=YES",
    "local_umask=022",
    "write_enable=YES",
    "chroot_local_user=YES",
    "allow_writeable_chroot=YES",
    `ssl_enable=${tlsMode === "plain" ? "NO" : "YES"}`,
    `implicit_ssl=${tlsMode === "implicit" ? "YES" : "NO"}`,
    "require_ssl_reuse=YES",
    "strict_ssl_read_eof=YES",
    "ssl_ciphers=HIGH",
    `rsa_cert_file=${settings.certificatePath}`,
    `rsa_private_key_file=${settings.keyPath}`,
    ...settings.configLines,
  ]);
  return [getDaemonPath("usr/sbin/vsftpd"), configPath];
}

function prepareProftpd(settings: FtpDaemonSettings): string[] {
  const { stateDirectory, account, host, passivePorts, tlsMode, configLines } = settings;
  const tlsLines = [
    `ModulePath ${getDaemonPath("usr/lib/proftpd")}`,
    "LoadModule mod_tls.c",
    "TLSEngine on",
    "TLSRequired on",
    "TLSProtocol TLSv1.2 TLSv1.3",
    `TLSRSACertificateFile ${settings.certificatePath}`,
    `TLSRSACertificateKeyFile ${settings.keyPath}`,
    ...(tlsMode === "implicit" ? ["TLSOptions UseImplicitSSL"] : []),
  ];
  const defaultLines = [
    "ServerType standalone",
    `UseIPv6 ${host.includes(":") ? "on" : "off"}`,
    `DefaultAddress ${host}`,
    "SocketBindTight on",
    "UseReverseDNS off",
    `Port ${settings.port}`,
    `PassivePorts ${passivePorts[0]} ${passivePorts.at(-1)}`,
    `MaxClientsPerUser ${settings.maxConnections}`,
    `User ${account.username}`,
    `Group ${account.username}`,
    `PidFile ${stateDirectory}/pid`,
    `ScoreboardFile ${stateDirectory}/scoreboard`,
    "ControlsEngine off",
    "DelayEngine off",
    "DelayTable none",
    "WtmpLog off",
    "TransferLog none",
    "AuthOrder mod_auth_unix.c",
    "RequireValidShell off",
    "UseFtpUsers off",
    "DefaultRoot ~",
    "AllowOverwrite on",
    "AllowStoreRestart on",
    ...(tlsMode === "plain" ? [] : tlsLines),
  ];
  const getDirective = (line: string): string => line.split(" ")[0];
  const overriddenDirectives = configLines.map(getDirective);
  const configPath = writeConfigFile(stateDirectory, [
    ...defaultLines.filter((line) => !overriddenDirectives.includes(getDirective(line))),
    ...configLines,
  ]);
  return [getDaemonPath("usr/sbin/proftpd"), "--nodaemon", "--config", configPath];
}

function preparePureFtpd(settings: FtpDaemonSettings): string[] {
  const { passivePorts, tlsMode } = settings;
  if (tlsMode === "implicit") throw new Error("tlsMode=implicit is a compile-time option of Pure-FTPd");
  return [
    getDaemonPath("usr/sbin/pure-ftpd"),
    `--bind=${settings.host},${settings.port}`,
    `--passiveportrange=${passivePorts[0]}:${passivePorts.at(-1)}`,
    `--maxclientsperip=${settings.maxConnections}`,
    `--pidfile=${settings.stateDirectory}/pid`,
    "--login=unix",
    "--chrooteveryone",
    "--noanonymous",
    "--dontresolve",
    "--syslogfacility=none",
    ...(tlsMode === "plain" ? [] : ["--tls=3", `--certfile=${settings.certificatePath},${settings.keyPath}`]),
    ...settings.configLines,
  ];
}

/** Writes the configuration of `daemonName` and returns the command that runs it in the foreground. */
export function prepareDaemonCommand(daemonName: FtpDaemonName, settings: FtpDaemonSettings): string[] {
  return { vsftpd: prepareVsftpd, proftpd: prepareProftpd, "pure-ftpd": preparePureFtpd }[daemonName](settings);
}
