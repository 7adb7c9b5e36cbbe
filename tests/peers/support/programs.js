import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findOnPath } from '../../../dev/launcher/prerequisites.js';

/** Where Debian's hylafax-server is unpacked. Installing it would bring a mail server along. */
export const HYLAFAX = process.env.FAXWREN_HYLAFAX_DIR ?? '/opt/hylafax-server';
export const NGINX_STREAM_MODULE = '/usr/lib/nginx/modules/ngx_stream_module.so';

const PROGRAMS = {
  curl: 'curl',
  dnsmasq: 'dnsmasq-base',
  dovecot: 'dovecot-imapd',
  faxstat: 'hylafax-client',
  iaxmodem: 'iaxmodem',
  ip: 'iproute2',
  nginx: 'nginx',
  openssl: 'openssl',
  rclone: 'rclone',
  tiffcp: 'libtiff-tools',
  unshare: 'util-linux',
  vault: 'vault, from conda-forge',
};

const FILES = {
  [join(HYLAFAX, 'usr/sbin/hfaxd')]: 'hylafax-server, unpacked into FAXWREN_HYLAFAX_DIR',
  [NGINX_STREAM_MODULE]: 'libnginx-mod-stream',
};

const missing = (wanted, isPresent) =>
  Object.entries(wanted)
    .filter(([name]) => !isPresent(name))
    .map(([name, source]) => `${name} is missing (package ${source}).`);

/** A sentence for each thing that the peer tests need and this computer lacks. */
export const missingPeers = () => [
  ...missing(PROGRAMS, findOnPath),
  ...missing(FILES, existsSync),
  ...(process.getuid() === 0 ? [] : ['The fax line needs root, for its namespaces and modems.']),
];
