"""Audits a DXF with ezdxf and prints what it holds, in world coordinates, as JSON."""
import json
import sys

import ezdxf

drawing = ezdxf.readfile(sys.argv[1])
audit = drawing.audit()
space = drawing.modelspace()
(view,) = drawing.viewports.get("*Active")
readers = {
    "POINT": lambda point: list(point.dxf.location),
    "TEXT": lambda text: text.plain_text(),
    "POLYLINE": lambda line: [list(point) for point in line.points()],
}
entities = {}
for entity in space:
    read = readers.get(entity.dxftype(), lambda _: None)
    entities.setdefault(entity.dxf.layer, {}).setdefault(entity.dxftype(), []).append(read(entity))
print(json.dumps({
    "codePage": drawing.header.get("$DWGCODEPAGE"),
    "layers": [layer.dxf.name for layer in drawing.layers],
    "entities": entities,
    "view": {"center": list(view.dxf.target + view.dxf.center)[:2], "height": view.dxf.height},
    "findings": [str(finding.message) for finding in audit.errors + audit.fixes],
    "units": drawing.units,
    "circles": [
        {"layer": c.dxf.layer, "center": list(c.ocs().to_wcs(c.dxf.center)), "radius": c.dxf.radius, "normal": list(c.dxf.extrusion)}
        for c in space.query("CIRCLE")
    ],
    "labels": [text.plain_text() for text in space.query("TEXT[layer=='MEASURED_LABELS']")],
    "axis": [list(point) for line in space.query("POLYLINE[layer=='AXIS']") if line.is_3d_polyline for point in line.points()],
}))
