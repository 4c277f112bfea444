#!/bin/sh
# Draws every icon from mark.svg. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

# draw FILE SIZE MARK_SIZE GROUND [ImageMagick options]
draw() {
  file=$1 size=$2 mark_size=$3 ground=$4
  shift 4
  rsvg-convert -w "$mark_size" mark.svg |
    convert - -background "$ground" -gravity center -extent "${size}x${size}" "$@" -strip "$file"
}

# The App Store refuses an icon with an alpha channel.
draw icon.png 1024 940 '#050505' -alpha off
# Launchers may crop all but a circle of 61 % of the width.
draw adaptive-icon.png 1024 680 none
# Orange under the transparency too, or scaling leaves a dark fringe.
draw splash.png 1024 1024 none -fill '#FF7A33' -colorize 100 -define png:color-type=6
draw status-icon.png 96 96 none -fill white -colorize 100 -define png:color-type=6
draw favicon.png 96 96 '#050505'
