"""Prints a page through WebKit, with the margins that the app gives iOS.

xvfb-run -a /usr/bin/python3 scripts/print-in-webkit.py REPORT.html OUT.pdf a4|letter
"""
import os
import sys
from pathlib import Path

os.environ.update(GTK_PRINT_BACKENDS="file", LC_ALL="C.UTF-8", NO_AT_BRIDGE="1", WEBKIT_DISABLE_COMPOSITING_MODE="1")

import gi

gi.require_versions({"Gtk": "3.0", "WebKit2": "4.1"})
from gi.repository import Gtk, WebKit2

source, target, paper = sys.argv[1:]
size, side = {"a4": (Gtk.PAPER_NAME_A4, 36), "letter": (Gtk.PAPER_NAME_LETTER, 45)}[paper]

setup = Gtk.PageSetup()
setup.set_paper_size(Gtk.PaperSize.new(size))
setup.set_top_margin(36, Gtk.Unit.POINTS)
setup.set_bottom_margin(36, Gtk.Unit.POINTS)
setup.set_left_margin(side, Gtk.Unit.POINTS)
setup.set_right_margin(side, Gtk.Unit.POINTS)

settings = Gtk.PrintSettings()
settings.set_printer("Print to File")
settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, Path(target).resolve().as_uri())

view = WebKit2.WebView()
view.get_settings().set_print_backgrounds(True)
job = WebKit2.PrintOperation(web_view=view, page_setup=setup, print_settings=settings)
job.connect("failed", lambda _, error: print(error.message, file=sys.stderr))
job.connect("finished", lambda _: Gtk.main_quit())
view.connect("load-changed", lambda _, event: event == WebKit2.LoadEvent.FINISHED and job.print_())
view.load_html(Path(source).read_text(encoding="utf-8"))
Gtk.main()
