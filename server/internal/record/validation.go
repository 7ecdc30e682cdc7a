package record

import (
	"fmt"

	"github.com/go-json-experiment/json/jsontext"

	"bendline/server/api"
	"bendline/server/internal/problem"
)

// Validate checks the rules between fields, which the contract's schemas describe but cannot
// express. The value has a generated record type and already matches its schema.
func Validate(value any) error {
	switch value := value.(type) {
	case api.Part:
		return validateFlanges(value.Flanges)
	case api.Sequence:
		return validateSteps(value.Steps)
	case api.Machine:
		return validateMachine(value)
	case api.Tool:
		return validateTool(value)
	default:
		return nil
	}
}

// ValidateUpdate checks that an update keeps the immutable fields. The only one is a tool's
// kind, on which the records that reference the tool depend.
func ValidateUpdate(collection Collection, currentFields, nextFields jsontext.Value) error {
	if collection != Tools {
		return nil
	}
	current, err := Convert[api.Tool](currentFields)
	if err != nil {
		return err
	}
	next, err := Convert[api.Tool](nextFields)
	if err != nil {
		return err
	}
	if next.Kind != current.Kind {
		return problem.NewValidation("kind", "kind must stay %s, got %s", current.Kind, next.Kind)
	}
	return nil
}

func validateFlanges(flanges []api.Flange) error {
	for index, flange := range flanges {
		if flange.Index != index {
			return problem.NewValidation(fmt.Sprintf("flanges.%d.index", index),
				"index must be %d, got %d", index, flange.Index)
		}
		isLast := index == len(flanges)-1
		if isLast != (flange.BendAngleDeg == nil) {
			return problem.NewValidation(fmt.Sprintf("flanges.%d.bendAngleDeg", index),
				"bendAngleDeg must be absent on the last flange and present on all others")
		}
	}
	return nil
}

func validateSteps(steps []api.Step) error {
	usedBendIndexes := map[int]bool{}
	for index, step := range steps {
		if usedBendIndexes[step.BendIndex] {
			return problem.NewValidation(fmt.Sprintf("steps.%d.bendIndex", index),
				"bendIndex %d occurs in an earlier step", step.BendIndex)
		}
		usedBendIndexes[step.BendIndex] = true
	}
	return nil
}

func validateMachine(machine api.Machine) error {
	if machine.BackgaugeMaxMm <= machine.BackgaugeMinMm {
		return problem.NewValidation("backgaugeMaxMm", "backgaugeMaxMm must exceed backgaugeMinMm %g, got %g",
			machine.BackgaugeMinMm, machine.BackgaugeMaxMm)
	}
	if machine.GaugeHeightMaxMm < machine.GaugeHeightMinMm {
		return problem.NewValidation("gaugeHeightMaxMm", "gaugeHeightMaxMm must be at least gaugeHeightMinMm %g, got %g",
			machine.GaugeHeightMinMm, machine.GaugeHeightMaxMm)
	}
	return nil
}

func validateTool(tool api.Tool) error {
	isDie := tool.Kind == api.ToolKindDie
	if isDie && tool.DieOpeningMm == nil {
		return problem.NewValidation("dieOpeningMm", "dieOpeningMm is required when kind is die")
	}
	if tool.Template != nil && isDie != (*tool.Template == api.ToolTemplateVDie) {
		return problem.NewValidation("template", "template %s does not match kind %s", *tool.Template, tool.Kind)
	}
	return nil
}
