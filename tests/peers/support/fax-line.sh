#!/bin/sh
# Two software modems that call each other, and HylaFAX behind nginx.
# Runs in network, mount and process namespaces of its own: iaxmodem binds every interface, and
# here there is only loopback. When this script ends, so does all that it started.
set -eu
here=$PWD
sbin=$1/usr/sbin

ip link set lo up
mount --bind "$here/iaxmodem" /etc/iaxmodem
mount -t tmpfs tmpfs /var/log/iaxmodem

# HylaFAX names a modem by its place in /dev, so the line gets a /dev of its own.
mkdir dev
mount -t tmpfs tmpfs dev
mkdir dev/pts
mount -t devpts -o newinstance,ptmxmode=666 devpts dev/pts
ln -s pts/ptmx dev/ptmx
for device in null full zero urandom; do
  touch "dev/$device"
  mount --bind "/dev/$device" "dev/$device"
done
mount --rbind dev /dev

chown -R uucp:uucp spool locks
"$sbin/faxq" -D -q "$here/spool" &
for modem in ttyOUT ttyIN; do
  iaxmodem "$modem" &
  until [ -e "/dev/$modem" ] && [ -p spool/FIFO ]; do sleep 0.1; done
  "$sbin/faxgetty" -q "$here/spool" "$modem" &
done
"$sbin/hfaxd" -d -q "$here/spool" -l 127.0.0.1 -i 4559 &
nginx -e stderr -c "$here/nginx.conf" &

trap exit INT TERM
wait
