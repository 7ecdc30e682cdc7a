package apitest

import (
	"math"

	"github.com/google/uuid"
)

// Fixtures holds one stored record of each type. They reference each other.
type Fixtures struct {
	Material, Machine, Punch, Die, Part, Sequence, TestBend Record
}

// CollectionPaths lists the path of every collection.
var CollectionPaths = []string{"/parts", "/sequences", "/machines", "/tools", "/materials", "/test-bends"}

// CreateFixtures stores a part of five flanges with all that bending it needs in c's shop.
func (c Client) CreateFixtures() Fixtures {
	c.t.Helper()
	var fixtures Fixtures
	fixtures.Material = c.Post("/materials", BuildMaterial()).Record()
	fixtures.Machine = c.Post("/machines", buildMachine()).Record()
	fixtures.Punch = c.Post("/tools", BuildPunch(8)).Record()
	fixtures.Die = c.Post("/tools", BuildPunch(8).With("kind", "die").With("dieOpeningMm", 16)).Record()
	fixtures.Part = c.Post("/parts", buildPart(fixtures)).Record()
	fixtures.Sequence = c.Post("/sequences", buildSequence(fixtures)).Record()
	fixtures.TestBend = c.Post("/test-bends", buildTestBend(fixtures)).Record()
	return fixtures
}

// FindRecord returns the fixture in the collection at collectionPath.
func (f Fixtures) FindRecord(collectionPath string) Record {
	return map[string]Record{
		"/parts": f.Part, "/sequences": f.Sequence, "/machines": f.Machine,
		"/tools": f.Die, "/materials": f.Material, "/test-bends": f.TestBend,
	}[collectionPath]
}

// BuildMaterial returns the input for a new material.
func BuildMaterial() Record {
	return Record{
		"id": uuid.NewString(), "name": "Mild steel",
		"tensileMPa": 420, "kFactor": 0.33, "radiusFactor": 0.16, "springbackDeg": 1.5,
	}
}

// BuildPunch returns the input for a new punch whose outline has pointCount points.
func BuildPunch(pointCount int) Record {
	outline := make([]Record, pointCount)
	for index := range outline {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / float64(pointCount))
		outline[index] = Record{"x": 10 * sine, "y": 50 - 50*cosine}
	}
	return Record{
		"id": uuid.NewString(), "kind": "punch", "name": "Tool",
		"angleDeg": 85, "tipRadiusMm": 0.8, "heightMm": 100, "profilePolygon": outline,
	}
}

// BuildFlanges returns flanges of lengthsMm, joined by 90° bends.
func BuildFlanges(lengthsMm ...float64) []Record {
	flanges := make([]Record, len(lengthsMm))
	for index, lengthMm := range lengthsMm {
		flanges[index] = Record{
			"index": index, "lengthMm": lengthMm, "critical": false, "direction": "up", "bendAngleDeg": 90,
		}
	}
	delete(flanges[len(flanges)-1], "bendAngleDeg")
	return flanges
}

// BuildStep returns a step that forms bendIndex with the fixtures' tools.
func (f Fixtures) BuildStep(bendIndex int) Record {
	return Record{
		"order": bendIndex, "bendIndex": bendIndex, "gaugeSide": "start",
		"punchId": f.Punch.ID(), "punchReversed": false, "dieId": f.Die.ID(), "flip": false, "rotate": false,
		"depthMm": 6.31, "backgaugeMm": 23.09, "gaugeHeightMm": nil, "retractMm": 0, "collision": false,
	}
}

func buildMachine() Record {
	return Record{
		"id": uuid.NewString(), "name": "Press brake", "maxTonnage": 100, "gaugeFingerOffsetMm": 0,
		"columnLabels": Record{
			"step": "Step", "angle": "Angle", "depth": "Y", "backgauge": "X",
			"r": "R", "punch": "Punch", "die": "Die", "flip": "Flip",
		},
		"ramThicknessMm": 60, "tableWidthMm": 60, "fingerHeightMm": 20,
		"backgaugeMinMm": 5, "backgaugeMaxMm": 750, "gaugeHeightMinMm": -30, "gaugeHeightMaxMm": 150,
		"hasGaugeHeightAxis": true, "lengthUnit": "mm", "angleConvention": "inside",
	}
}

func buildPart(fixtures Fixtures) Record {
	return Record{
		"id": uuid.NewString(), "name": "Bracket", "materialId": fixtures.Material.ID(), "thicknessMm": 2,
		"sketch": []Record{
			{"x": 0, "y": 0}, {"x": 25, "y": 0}, {"x": 25, "y": 40},
			{"x": 95, "y": 40}, {"x": 95, "y": 0}, {"x": 120, "y": 0},
		},
		"flanges": BuildFlanges(25, 40, 70, 40, 25),
	}
}

func buildSequence(fixtures Fixtures) Record {
	return Record{
		"id": uuid.NewString(), "partId": fixtures.Part.ID(), "name": "Auto", "machineId": fixtures.Machine.ID(),
		"steps": []Record{fixtures.BuildStep(0), fixtures.BuildStep(1)}, "hasCollision": false,
	}
}

func buildTestBend(fixtures Fixtures) Record {
	return Record{
		"id": uuid.NewString(), "machineId": fixtures.Machine.ID(), "materialId": fixtures.Material.ID(),
		"punchId": fixtures.Punch.ID(), "dieId": fixtures.Die.ID(),
		"thicknessMm": 2, "depthMm": 6.31, "measuredBendAngleDeg": 88.5,
	}
}
